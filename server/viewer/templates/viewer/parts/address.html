<span class="address">{{ address.first_word }} <span>·</span> {{ address.second_word }} <span>·</span> {{ address.number }}</span>
